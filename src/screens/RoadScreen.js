import { useState } from 'react';
import { View } from 'react-native';
import { ROADS_PART } from '../bank/createBank';
import BasisSheet from '../components/basis/BasisSheet';
import Waiting from '../components/common/Waiting';
import Screen from '../components/frame/Screen';
import RoadStep from '../components/professions/RoadStep';
import { useApp } from '../contexts/AppContext';
import { useStrings } from '../contexts/AppearanceContext';
import { useBankParts } from '../hooks/useBankParts';
import commonStrings from '../locales/common';
import practiceStrings from '../locales/practice';

const RoadScreen = ({ route }) => {
  const { profession } = route.params;
  const { bank } = useApp();
  const common = useStrings(commonStrings);
  const t = useStrings(practiceStrings);
  const loading = useBankParts([ROADS_PART]);
  const [opened, setOpened] = useState(null);
  const steps = loading.isReady
    ? bank.itemsIn(ROADS_PART).filter((step) => step.profession === profession)
    : [];

  return (
    <Screen
      title={t.roadTo(common.professions[profession])}
      sheet={opened && <BasisSheet item={opened} onClose={() => setOpened(null)} />}
    >
      {!loading.isReady && <Waiting {...loading} />}
      <View>
        {steps.map((step, index) => (
          <RoadStep
            key={step.id}
            step={step}
            number={index + 1}
            isLast={index === steps.length - 1}
            onOpenBasis={() => setOpened(step)}
          />
        ))}
      </View>
    </Screen>
  );
};

export default RoadScreen;

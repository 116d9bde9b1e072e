import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';
import { FORECAST_ATTEMPTS } from '../../constants/study';
import { useStrings } from '../../contexts/AppearanceContext';
import { forecastOf, outlookOf } from '../../domain/forecast';
import { shortfall } from '../../domain/scoring';
import coachStrings from '../../locales/coach';
import layout from '../../styles/layout';
import RangeBar from '../charts/RangeBar';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Icon from '../common/Icon';
import Meter from '../common/Meter';
import Panel from '../common/Panel';

const Forecast = ({ forecast }) => {
  const t = useStrings(coachStrings);
  const outlook = outlookOf(forecast);
  const color = outlook === 'above' ? 'success' : 'primary';
  return (
    <View style={layout.tightStack}>
      <View accessible style={layout.row}>
        <AppText variant="display" color={color} testID="forecast-score">
          {forecast.expected}
        </AppText>
        <View style={layout.fill}>
          <AppText variant="caption" color="muted">
            {t.outOf}
          </AppText>
          <AppText variant="label">{t.outlooks[outlook](shortfall(forecast.expected))}</AppText>
        </View>
      </View>
      <RangeBar {...forecast} color={color} />
      <AppText variant="small" color="muted">
        {t.range(forecast)}
      </AppText>
    </View>
  );
};

/** The forecast, or how many answers it still needs, then `children` and the way to raise it. */
const ForecastPanel = ({ study, children }) => {
  const navigation = useNavigation();
  const t = useStrings(coachStrings);
  const forecast = useMemo(() => forecastOf(study), [study]);
  return (
    <Panel testID="forecast">
      <View style={layout.tightRow}>
        <Icon name="forecast" />
        <AppText variant="citation" role="heading" aria-level={2} style={layout.fill}>
          {t.forecast}
        </AppText>
      </View>
      {forecast.needed ? (
        <>
          <AppText variant="small" color="muted">
            {t.needed(forecast.needed)}
          </AppText>
          <Meter share={1 - forecast.needed / FORECAST_ATTEMPTS} />
        </>
      ) : (
        <Forecast forecast={forecast} />
      )}
      {children}
      <Button
        isInBar
        variant="outline"
        icon="gains"
        label={t.gains}
        onPress={() => navigation.navigate('Gains')}
        testID="open-gains"
      />
    </Panel>
  );
};

export default ForecastPanel;

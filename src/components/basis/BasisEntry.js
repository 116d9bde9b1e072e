import { memo } from 'react';
import { Linking, View } from 'react-native';
import { useApp } from '../../contexts/AppContext';
import { useStrings } from '../../contexts/AppearanceContext';
import { useDates } from '../../hooks/useDates';
import basisStrings from '../../locales/basis';
import { makeStyles } from '../../styles/makeStyles';
import { SPACE } from '../../styles/theme';
import AppText from '../common/AppText';
import OutsideLink from '../common/OutsideLink';
import ArticleAlerts from './ArticleAlerts';
import OfficialWording from './OfficialWording';

const Note = (props) => <AppText variant="caption" color="citation" {...props} />;

const Statement = ({ text }) => (
  <AppText variant="statute" color="ink" isTurkish>
    {text}
  </AppText>
);

const Source = ({ name, place }) => (
  <View>
    <AppText variant="citation" color="ink" role="heading" aria-level={3} isTurkish>
      {name}
    </AppText>
    <AppText variant="label" color="citation">
      {place}
    </AppText>
  </View>
);

const Provision = ({ itemId, entry }) => {
  const { bank } = useApp();
  const t = useStrings(basisStrings);
  const dates = useDates();
  const law = bank.law(entry.law);
  const { wording: article, alerts } = bank.provision(itemId, entry);
  const deciding = entry.paragraphs ?? (article?.paragraphs.length === 1 ? [1] : []);
  // Our statement stands in for the article, or points the way through one that has no marked paragraph.
  const needsStatement = entry.text && (article?.language !== 'tr' || deciding.length === 0);

  return (
    <>
      <Source
        name={law.name}
        place={[t.article(entry.article), article?.language === 'tr' && article.heading]
          .filter(Boolean)
          .join(' · ')}
      />
      <ArticleAlerts {...alerts} />
      {needsStatement && (
        <>
          <Note>{article ? t.ourStatement : `${t.ourStatement} (${dates.ofIso(law.asOf)})`}</Note>
          <Statement text={entry.text} />
        </>
      )}
      {article && (
        <>
          <Note>
            {t.officialText(dates.ofIso(article.asOf))}
            {article.amended && !alerts.amended && `\n${t.amended(dates.ofIso(article.amended))}`}
          </Note>
          <OfficialWording article={article} deciding={deciding} />
        </>
      )}
      <OutsideLink
        color="citation"
        label={law.treaty ? t.sourcePage : t.officialPage}
        open={() => Linking.openURL(law.url)}
      />
    </>
  );
};

const BasisEntry = ({ itemId, entry }) => {
  const t = useStrings(basisStrings);
  return (
    <View style={useStyles().entry}>
      {entry.law ? (
        <Provision itemId={itemId} entry={entry} />
      ) : (
        <>
          <Source name={entry.doctrine} place={`${t.doctrine} · ${entry.locus}`} />
          {entry.text && <Statement text={entry.text} />}
        </>
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  entry: { gap: SPACE.sm, paddingTop: SPACE.lg, borderTopWidth: 1, borderTopColor: colors.parchmentRule },
}));

export default memo(BasisEntry);

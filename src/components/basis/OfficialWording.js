import { useState } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../contexts/AppearanceContext';
import basisStrings from '../../locales/basis';
import { makeStyles } from '../../styles/makeStyles';
import { RADIUS, SPACE } from '../../styles/theme';
import AppText from '../common/AppText';
import TextLink from '../common/TextLink';

const OPENING_LENGTH = 700;

const openingOf = (text) => `${text.slice(0, text.lastIndexOf(' ', OPENING_LENGTH))} …`;

/** An article's own words: the deciding paragraphs marked, and the rest folded. A foreign text is all folded. */
const OfficialWording = ({ article: { paragraphs, language }, deciding }) => {
  const styles = useStyles();
  const t = useStrings(basisStrings);
  const [isUnfolded, setUnfolded] = useState(false);

  const isTurkish = language === 'tr';
  const whole = paragraphs.join('\n\n');
  const all = paragraphs.map((text, index) => ({
    text,
    number: index + 1,
    decides: deciding.includes(index + 1),
  }));
  const folded = () => {
    if (!isTurkish) return [];
    if (deciding.length > 0) return all.filter(({ decides }) => decides);
    return whole.length > OPENING_LENGTH * 2 ? [{ text: openingOf(whole), number: 0 }] : all;
  };
  const shown = isUnfolded ? all : folded();
  const hidesSomething = all.some((paragraph) => !shown.includes(paragraph));
  const unfoldLabel = isTurkish ? t.unfold : t.unfoldEnglish;

  return (
    <>
      {shown.map(({ text, number, decides }) => (
        <View
          key={number}
          style={decides && styles.deciding}
          testID={decides ? 'deciding-paragraph' : 'paragraph'}
        >
          {decides && all.length > 1 && (
            <AppText variant="caption" color="citation">
              {t.deciding(number)}
            </AppText>
          )}
          <AppText variant="statute" color="ink" lang={language} accessibilityLanguage={language}>
            {text}
          </AppText>
        </View>
      ))}
      {(hidesSomething || isUnfolded) && (
        <TextLink
          color="citation"
          icon={isUnfolded ? 'up' : 'down'}
          label={isUnfolded ? t.fold : unfoldLabel}
          aria-expanded={isUnfolded}
          onPress={() => setUnfolded(!isUnfolded)}
        />
      )}
    </>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  deciding: {
    gap: SPACE.xs,
    padding: SPACE.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.citation,
    borderTopRightRadius: RADIUS.input,
    borderBottomRightRadius: RADIUS.input,
    backgroundColor: colors.highlight,
  },
}));

export default OfficialWording;

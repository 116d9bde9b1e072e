import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useApp } from '../../contexts/AppContext';
import { useLanguage } from '../../contexts/AppearanceContext';
import layout from '../../styles/layout';
import { FONTS } from '../../styles/theme';
import AppText from '../common/AppText';
import Panel from '../common/Panel';

const withEmphasis = (paragraph) =>
  paragraph.split('**').map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text key={index} style={styles.emphasis}>
        {part}
      </Text>
    ),
  );

const Stem = ({ question }) => (
  <Panel>
    <View style={layout.spread}>
      <AppText variant="caption" color="muted" style={layout.fill}>
        {useApp().bank.subject(question.subjectId).name[useLanguage()]}
      </AppText>
      <AppText variant="caption" color="muted" selectable testID="question-id">
        {question.id}
      </AppText>
    </View>
    {question.stem.split('\n').map((paragraph, index) => (
      <AppText key={index} variant="reading" isTurkish>
        {withEmphasis(paragraph)}
      </AppText>
    ))}
  </Panel>
);

const styles = StyleSheet.create({
  emphasis: { fontFamily: FONTS.sansBold, textDecorationLine: 'underline' },
});

export default memo(Stem);

import AppText from './AppText';
import Section from './Section';

/** Each of `sections` is `[title, text]`. */
const TextSections = ({ sections }) =>
  sections.map(([title, text]) => (
    <Section key={title} title={title}>
      <AppText>{text}</AppText>
    </Section>
  ));

export default TextSections;

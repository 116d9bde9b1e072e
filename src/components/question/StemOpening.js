import AppText from '../common/AppText';

export const OPENING_LINES = 3;

const StemOpening = ({ question, ...props }) => (
  <AppText numberOfLines={OPENING_LINES} isTurkish {...props}>
    {question.stem.replace(/\*\*/g, '').replace(/\n/g, ' ')}
  </AppText>
);

export default StemOpening;

import Animated, { useReducedMotion } from 'react-native-reanimated';

const entrance = (from, to, animationDuration) => ({
  animationName: { from, to },
  animationDuration,
  animationTimingFunction: 'ease-out',
});

const turned = (rotateY) => ({ transform: [{ perspective: 1000 }, { rotateY }] });

const ENTRANCES = {
  rise: entrance({ transform: [{ translateY: 32 }] }, { transform: [{ translateY: 0 }] }, 160),
  flip: entrance(turned('-80deg'), turned('0deg'), 240),
  stamp: entrance(
    { opacity: 0, transform: [{ scale: 2.4 }, { rotate: '-24deg' }] },
    { opacity: 1, transform: [{ scale: 1 }, { rotate: '0deg' }] },
    520,
  ),
};

/** A view that plays the entrance named by `kind` when it appears, unless the system asks for less motion. */
const MotionView = ({ kind, style, ...props }) => (
  <Animated.View style={[style, !useReducedMotion() && ENTRANCES[kind]]} {...props} />
);

export default MotionView;

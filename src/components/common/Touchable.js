import { useId } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useTapGuard } from '../../contexts/TapGuardContext';
import { SIZE } from '../../styles/theme';

/** The base of all that can be tapped: thumb-sized, visibly pressed, and deaf to a finger's bounce. */
const Touchable = ({ role = 'button', onPress, style, disabled, ...props }) => {
  const id = useId();
  const isBounce = useTapGuard();

  // In a browser, Pressable answers the space bar for buttons only.
  const handleKey = (event) => {
    if (event.key !== ' ' || event.repeat) return;
    event.preventDefault();
    onPress();
  };

  return (
    <Pressable
      role={role}
      onKeyDown={role === 'button' || disabled ? undefined : handleKey}
      disabled={disabled}
      onPress={(event) => isBounce(id, event) || onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  target: { minHeight: SIZE.touch, minWidth: SIZE.touch },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});

export default Touchable;

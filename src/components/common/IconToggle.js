import IconButton from './IconButton';

/** `icon` must have a filled twin whose name ends in "On". */
const IconToggle = ({ icon, isOn, ...props }) => (
  <IconButton
    role="checkbox"
    aria-checked={isOn}
    icon={isOn ? `${icon}On` : icon}
    color={isOn ? 'primary' : 'muted'}
    {...props}
  />
);

export default IconToggle;

/** Makes a view that only has a gesture a button for screen readers. */
export const getActivatableProps = ({ label, onActivate }) => ({
  accessible: true,
  role: 'button',
  'aria-label': label,
  // TalkBack's double tap sends the action, and VoiceOver's the tap.
  accessibilityActions: [{ name: 'activate', label }],
  onAccessibilityAction: () => onActivate(),
  onAccessibilityTap: () => onActivate(),
});

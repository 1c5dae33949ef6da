import { Gradient, Icon } from '../../../components';

const CIRCLE_STYLE = {
  width: 48,
  height: 48,
  borderRadius: 24,
  alignItems: 'center',
  justifyContent: 'center',
};

export const GradientIcon = ({ icon }) => (
  <Gradient name="brand" style={CIRCLE_STYLE}>
    <Icon name={icon} color="onColor" />
  </Gradient>
);

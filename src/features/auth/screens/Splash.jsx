import { StatusBar } from 'react-native';
import { ErrorBar, Fill, Flex, Footer, LatticeGradient, Mark } from '../../../components';

/** Shows no words unless there is an `error`, since the language may still be loading. */
export const Splash = ({ error, onRetry }) => (
  <LatticeGradient name="brand" style={{ flex: 1 }}>
    <StatusBar barStyle="light-content" />
    <Flex>
      <Fill>
        <Mark size={104} />
      </Fill>
    </Flex>
    {error && (
      <Footer>
        <ErrorBar error={error} onRetry={onRetry} />
      </Footer>
    )}
  </LatticeGradient>
);

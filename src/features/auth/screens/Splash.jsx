import { StatusBar } from 'react-native';
import { AbsoluteFill, ErrorBar, Flex, Footer, LatticeGradient, Mark } from '../../../components';

/** Shows no words unless there is an `error`, since the language may still be loading. */
export const Splash = ({ error, onRetry }) => (
  <LatticeGradient name="brand" style={{ flex: 1 }}>
    <StatusBar barStyle="light-content" />
    <Flex>
      <AbsoluteFill>
        <Mark size={104} />
      </AbsoluteFill>
    </Flex>
    {error && (
      <Footer>
        <ErrorBar error={error} onRetry={onRetry} />
      </Footer>
    )}
  </LatticeGradient>
);

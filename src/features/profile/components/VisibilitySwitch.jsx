import { SwitchRow } from '../../../components';
import { useAction, useServices } from '../../../hooks';
import { useActiveProfile } from '../../session';

/** A switch for one of the profile's visibility flags. It moves at once and reverts on failure. */
export function VisibilitySwitch({ flag, ...props }) {
  const { api, session } = useServices();
  const profile = useActiveProfile();
  const { run, isPending, input } = useAction(async isOn => {
    await api.patch(`${profile.path}/visibility`, { [flag]: isOn });
    session.patchProfile(profile.id, { [flag]: isOn });
  });
  return <SwitchRow isOn={isPending ? input : profile[flag]} onChange={run} {...props} />;
}

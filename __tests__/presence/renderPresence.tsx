import { Profiler, useState } from 'react';
import { AvatarStack } from '../../src/features/presence/components/AvatarStack';
import { FollowInvitation } from '../../src/features/presence/components/FollowInvitation';
import { PeopleSheet } from '../../src/features/presence/components/PeopleSheet';
import { PresenceOverlay } from '../../src/features/presence/components/PresenceOverlay';
import { PresentationBar } from '../../src/features/presence/components/PresentationBar';
import { PresentButton } from '../../src/features/presence/components/PresentButton';
import { PresenterPanel } from '../../src/features/presence/components/PresenterPanel';
import { usePresenceMode } from '../../src/features/presence/hooks/usePresenceMode';
import { renderWithProviders } from '../support/renderWithProviders';
import { advanceClock, openTestPresence } from './openTestPresence';

function PresenceInterface({ presence }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <AvatarStack presence={presence} onPress={() => setIsSheetVisible(true)} />
      <PeopleSheet
        presence={presence}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
      <PresentButton presence={presence} />
      <PresentationBar presence={presence} />
      <PresenceOverlay presence={presence} />
      <FollowInvitation presence={presence} />
      {usePresenceMode(presence) === 'presenting' && <PresenterPanel presence={presence} />}
    </>
  );
}

/** Renders every presence component over `openTestPresence`. `handleCommit` records React commits. */
export async function renderPresence(options = {}) {
  const fixture = await openTestPresence(options);
  const handleCommit = jest.fn();
  renderWithProviders(
    <Profiler id="presence" onRender={handleCommit}>
      <PresenceInterface presence={fixture.presence} />
    </Profiler>,
    { preferences: fixture.preferences },
  );
  await advanceClock();
  return { ...fixture, handleCommit };
}

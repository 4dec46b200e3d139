import type { ReactElement } from 'react';
import { BoatRow } from '../../../../features/captain/index.ts';
import { ProfileScreen } from '../../../../features/profile/profile-screen.tsx';

export default function Profile(): ReactElement {
  return (
    <ProfileScreen>
      <BoatRow />
    </ProfileScreen>
  );
}

import type { ReactElement } from 'react';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useKeepAgenda } from '@/hooks/agenda/useAgenda';
import { useOwnApplications } from '@/hooks/applications/useOwnApplications';
import { useFavourites } from '@/hooks/favourites/useFavourites';
import { useKeepHomes } from '@/hooks/homes/useHomes';
import { useOwnProfile } from '@/hooks/installers/useInstaller';
import { useKeepContacts } from '@/hooks/jobs/useJobContacts';
import { useBlocks } from '@/hooks/moderation/useBlocks';
import { useDropUnsharedPhotos } from '@/hooks/photos/useDropUnsharedPhotos';
import { useOutbox } from '@/hooks/requests/useOutbox';
import { useRequestsUnderWay } from '@/hooks/requests/useOwnRequests';
import { useOpenVisits, usePlannedVisits } from '@/hooks/visits/useOpenVisits';

function HouseholdEssentials(): null {
  useOutbox();
  useFavourites();
  useKeepHomes();
  useRequestsUnderWay();
  useOpenVisits();
  return null;
}

function InstallerEssentials(): null {
  useOwnProfile();
  useDropUnsharedPhotos(useOwnApplications().data);
  useKeepContacts(usePlannedVisits().data);
  useKeepAgenda();
  return null;
}

/** Follows what must open with no signal, whichever tab is in view. */
export function KeptOffline(): ReactElement {
  useBlocks();
  return useAccount().role === 'household' ? <HouseholdEssentials /> : <InstallerEssentials />;
}

import { create } from 'zustand';

import type { CertificateQuestion } from '@/domain/certificate';
import type { Failure } from '@/domain/failure';
import type { SavedSecrets } from '@/domain/profile';
import type { Connection } from '@/services/connection';

interface Session {
  profileId: string | null;
  /** Null until there is a secret to use, and again once the server has refused it. */
  connection: Connection | null;
  /** Set while the owner is asked to sign in. */
  prompt: { reason: Failure | null; saved: SavedSecrets | null } | null;
  /** Typed at the prompt, and saved once the server has accepted them. */
  unproven: SavedSecrets | null;
  refusals: number;
  /** The certificate that the owner is being asked about, and those asked about before. */
  question: CertificateQuestion | null;
  asked: CertificateQuestion[];
}

export const noSession: Session = {
  profileId: null,
  connection: null,
  prompt: null,
  unproven: null,
  refusals: 0,
  question: null,
  asked: [],
};

export const useSession = create<Session>(() => noSession);

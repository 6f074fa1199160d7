import { useEffect, useLayoutEffect, type ReactNode } from 'react';

import { useTransferGuard } from '@/components/files/useTransferGuard';
import { useOnline } from '@/hooks/useOnline';
import { answerCertificate } from '@/stores/certificateReview';
import { present } from '@/stores/overlays';
import { findProfile } from '@/stores/profiles';
import { useSession } from '@/stores/session';
import { closeServer, openServer } from '@/stores/signIn';
import { toast } from '@/stores/toasts';

import { CertificateSheet } from '../profiles/CertificateSheet';
import { SignInPrompt } from './SignInPrompt';

/**
 * Keeps a server open for as long as it is mounted. Its prompts lie over whichever screen is in
 * front, so a form that was half filled in is still there afterwards.
 */
export function OpenServer({ profileId, children }: { profileId: string; children: ReactNode }) {
  const isOpen = useSession((session) => session.profileId === profileId);
  const question = useSession((session) => session.question);
  const needsSignIn = useSession((session) => session.prompt !== null);
  // Offline a password cannot be checked, and the cached figures are all there is to see.
  const asksNow = useOnline() && needsSignIn;
  useTransferGuard();

  useLayoutEffect(() => {
    const profile = findProfile(profileId);
    if (profile) openServer(profile);
    return closeServer;
  }, [profileId]);

  useLayoutEffect(() => {
    const profile = findProfile(profileId);
    if (asksNow && profile) return present(() => <SignInPrompt profile={profile} />);
  }, [asksNow, profileId]);

  useEffect(() => {
    if (!question) return;
    const answer = (trusted: boolean) => answerCertificate(trusted).catch(toast.failed);
    return present(() => <CertificateSheet question={question} onAnswer={answer} />);
  }, [question]);

  return isOpen && children;
}

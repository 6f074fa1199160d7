import { pinFor, sameEndpoint, type CertificateQuestion } from '@/domain/certificate';

import { queryClient } from './queryClient';
import { useSession } from './session';
import { storage } from './storage';

export function reviewCertificate(question: CertificateQuestion) {
  useSession.setState(({ asked }) => ({ question, asked: [...asked, question] }));
}

/** Many calls can meet the same certificate; the owner is interrupted for it once. */
export function reviewCertificateOnce(question: CertificateQuestion) {
  const session = useSession.getState();
  const isSame = (other: CertificateQuestion) =>
    sameEndpoint(other, question) &&
    other.certificate.fingerprint === question.certificate.fingerprint;
  if (!session.question && !session.asked.some(isSame)) reviewCertificate(question);
}

export async function answerCertificate(trusted: boolean) {
  const { profileId, question } = useSession.getState();
  useSession.setState({ question: null });
  if (!trusted || !profileId || !question) return;
  await storage.trust(profileId).keep(pinFor(question));
  await queryClient.invalidateQueries({ predicate: ({ state }) => state.status !== 'success' });
}

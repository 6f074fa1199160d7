import { pinFor, type CertificateQuestion } from '@/domain/certificate';
import { failedWith, toFailure, type Failure } from '@/domain/failure';

import { openConnection, type ConnectionOptions } from './connection';
import { readAccountInfo } from './panel/account';
import { readFtpService, type FtpService } from './panel/ftpService';

export type CheckResult = 'passed' | 'switchedOff' | 'noPassword' | 'skipped' | Failure;

/** A check that is still running has no result yet. */
export interface TestReport {
  panel?: CheckResult;
  ftp?: CheckResult;
  /** The port that the panel names, when FTP failed on another. */
  otherFtpPort?: number;
}

/** Tries the panel, then FTP, reporting each as it ends. */
export function testConnection(
  options: ConnectionOptions,
  askOwner: (question: CertificateQuestion) => Promise<boolean | undefined>,
  onReport: (report: TestReport) => void,
) {
  const { address, secrets, trust } = options;
  let serverName: string | null = null;
  let cancelled = false;
  const connection = openConnection({ ...options, serverName: () => serverName });

  /** The panel and FTP often share one certificate, which needs judging only once. */
  async function isPanelsOwn({ host, certificate, previous }: CertificateQuestion) {
    const panel = await trust.find({ host, port: address.panelPort });
    return (
      !previous &&
      panel?.trustedBy === 'owner' &&
      panel.certificate.fingerprint === certificate.fingerprint
    );
  }

  async function check(attempt: () => Promise<unknown>, mayAsk = true): Promise<CheckResult> {
    try {
      await attempt();
      return 'passed';
    } catch (error) {
      const failure = toFailure(error);
      const { question } = failure.detail;
      if (!question || !mayAsk || cancelled) return failure;
      if (!(await isPanelsOwn(question)) && !(await askOwner(question))) return failure;
      return check(() => trust.keep(pinFor(question)).then(attempt), false);
    }
  }

  async function checkFtp(panel: CheckResult, service: FtpService | null): Promise<CheckResult> {
    if (
      failedWith(
        panel,
        'signInRefused',
        'unknownHost',
        'certificateUntrusted',
        'certificateChanged',
      )
    )
      return 'skipped';
    if (service?.enabled === false && !address.ftpHost) return 'switchedOff';
    if (address.authMode === 'token' && !secrets.ftpPassword) return 'noPassword';
    return check(() => connection.files.checkFtp());
  }

  async function run() {
    const panel = await check(async () => {
      serverName = (await readAccountInfo(connection.panel)).serverName || null;
    });
    if (cancelled) return;
    onReport({ panel });
    const service =
      panel === 'passed' ? await readFtpService(connection.panel).catch(() => null) : null;
    const ftp = await checkFtp(panel, service);
    const namesOtherPort = typeof ftp === 'object' && service?.port !== address.ftpPort;
    if (!cancelled)
      onReport({ panel, ftp, otherFtpPort: (namesOtherPort && service?.port) || undefined });
  }

  run().finally(() => connection.close());
  return function cancel() {
    cancelled = true;
    connection.close();
  };
}

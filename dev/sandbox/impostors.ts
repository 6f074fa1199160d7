import { html, htmlPage, json } from './replies';

/** What owners meet in place of the panel. */
export const impostors = {
  botFilter: json(200, { message: 'Access denied by Imunify360 bot-protection.' }),
  waitingPage: html(403, htmlPage('One moment, please...')),
  webPage: html(200, htmlPage('Coming soon')),
  redirect: html(301, '', { Location: '/moved/' }),
  serverError: html(503, htmlPage('Service unavailable')),
  rateLimit: html(429, htmlPage('Too many requests')),
  whm: html(403, htmlPage('WHM login'), { 'Set-Cookie': 'whostmgrsession=none; Secure' }),
  webmail: html(401, htmlPage('Webmail login'), { 'Set-Cookie': 'webmailsession=none; Secure' }),
};

export type Impostor = keyof typeof impostors;

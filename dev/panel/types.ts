export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
}

/** What the dev server tells the panel in the browser. */
export interface PanelState {
  gymCode: string;
  password: string;
  logins: {email: string; description: string}[];
  actionLabels: string[];
  mails: CaughtMail[];
}

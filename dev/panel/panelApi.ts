import type {Connect, Plugin} from 'vite';
import {type Demo, DEMO_GYM, DEMO_LOGINS, DEMO_PASSWORD} from '../demo/demo';
import {OFFICE_ACTIONS} from '../demo/seedDemo';
import type {Mailbox} from '../harness/mailbox';
import type {PanelState} from './types';

const MAX_LISTED_MAILS = 20;

const getPanelState = (mailbox: Mailbox): PanelState => ({
  gymCode: DEMO_GYM.code,
  password: DEMO_PASSWORD,
  logins: Object.values(DEMO_LOGINS),
  actionLabels: OFFICE_ACTIONS.map(action => action.label),
  mails: mailbox.listMails().slice(-MAX_LISTED_MAILS).reverse(),
});

const runOfficeAction = async (
  demo: Demo,
  actionIndex: number,
): Promise<string> => {
  const action = OFFICE_ACTIONS[actionIndex];
  return action
    ? action.run(demo).catch(String)
    : `No action has index ${actionIndex}`;
};

/** Serves `GET /dev/state` and `POST /dev/actions/<index>` for the panel. */
export const createPanelApiPlugin = (demo: Demo, mailbox: Mailbox): Plugin => {
  const handleAction: Connect.NextHandleFunction = async (
    request,
    response,
    next,
  ) => {
    if (request.method === 'POST') {
      response.end(await runOfficeAction(demo, Number(request.url?.slice(1))));
    } else {
      next();
    }
  };
  return {
    name: 'panel-api',
    configureServer: ({middlewares}) => {
      middlewares.use('/dev/state', (_request, response) =>
        response.end(JSON.stringify(getPanelState(mailbox))),
      );
      middlewares.use('/dev/actions', handleAction);
    },
  };
};

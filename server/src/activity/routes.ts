import type {ServerContext} from '../context';
import type {Router} from '../http/router';

export const registerActivityRoutes = (
  _router: Router,
  _context: ServerContext,
): void => {};

import type {ServerContext} from '../context';
import type {Router} from '../http/router';

export const registerReviewRoutes = (
  _router: Router,
  _context: ServerContext,
): void => {};

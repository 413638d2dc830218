import {
  documentOfficeRoutes,
  documentRoutes,
} from '@chalkspot/core/documents/contract';
import type {ServerContext} from '../context';
import type {Router} from '../http/router';
import {
  deleteDocument,
  getDocumentFile,
  listDocuments,
  saveDocument,
  saveDocumentFile,
} from './documents';

export const registerDocumentRoutes = (
  router: Router,
  {database: {db}}: ServerContext,
): void => {
  router.addRoute(documentRoutes.listDocuments, ({caller, query}) =>
    listDocuments(db, caller.memberId, query.cursor),
  );
  router.addRoute(documentRoutes.downloadDocument, ({caller, params}) =>
    getDocumentFile(db, caller.memberId, params.id),
  );
  router.addRoute(documentOfficeRoutes.putDocument, ({caller, params, body}) =>
    saveDocument(db, caller.gymId, params.id, body),
  );
  router.addRoute(
    documentOfficeRoutes.putDocumentFile,
    ({caller, params, upload}) =>
      saveDocumentFile(db, caller.gymId, params.id, upload),
  );
  router.addRoute(documentOfficeRoutes.deleteDocument, ({caller, params}) =>
    deleteDocument(db, caller.gymId, params.id),
  );
};

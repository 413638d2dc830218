import {randomUUID} from 'node:crypto';
import {activityRoutes} from '@chalkspot/core/activity/contract';
import {PDF_CONTENT_TYPE} from '@chalkspot/core/contract/pdf';
import {
  documentOfficeRoutes,
  documentRoutes,
} from '@chalkspot/core/documents/contract';
import {gymOfficeRoutes, gymRoutes} from '@chalkspot/core/gyms/contract';
import {
  profileOfficeRoutes,
  profileRoutes,
} from '@chalkspot/core/profile/contract';
import {uploadSteps} from '../activity';
import {buildTextPdf, createDocument} from '../documents';
import {defineEmptyExample, defineExample, type Scenario} from './example';

const ONE_PIXEL_PNG = {
  contentType: 'image/png',
  bytes: Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWMQtmsHAAFAANnL/tVwAAAAAElFTkSuQmCC',
    'base64',
  ),
};

const uploadPhoto = ({member}: Scenario): Promise<unknown> =>
  member.callRoute(profileRoutes.putPhoto, {upload: ONE_PIXEL_PNG});

const prepareDocument = async (
  scenario: Scenario,
): Promise<{params: {id: string}}> => {
  const {id} = await createDocument(scenario, scenario.member.id);
  return {params: {id}};
};

export const profileExamples = [
  defineEmptyExample(gymRoutes.getGym),
  defineExample(gymOfficeRoutes.putGymDetails, async () => ({
    body: {contactEmail: 'desk@example.com', sellerName: 'Northside Ltd'},
  })),
  defineExample(gymOfficeRoutes.putBranch, async ({branchId}) => ({
    params: {id: branchId},
    body: {name: 'Riverside'},
  })),

  defineEmptyExample(profileRoutes.getMember),
  defineExample(profileRoutes.updateMember, async () => ({
    body: {name: 'Maya Okafor', birthDate: '1991-04-12', stepGoal: 9000},
  })),
  defineExample(profileRoutes.putPhoto, async () => ({upload: ONE_PIXEL_PNG})),
  defineEmptyExample(profileRoutes.deletePhoto, uploadPhoto),
  defineEmptyExample(profileRoutes.downloadPhoto, uploadPhoto),
  defineEmptyExample(profileRoutes.getPhotoThumbnail, uploadPhoto),
  defineExample(profileOfficeRoutes.putMember, async ({branchId}) => ({
    params: {id: randomUUID()},
    body: {
      name: 'Leo Brandt',
      email: `${randomUUID()}@example.com`,
      homeBranchId: branchId,
    },
  })),

  defineEmptyExample(documentRoutes.listDocuments, prepareDocument),
  defineExample(documentRoutes.downloadDocument, prepareDocument),
  defineExample(documentOfficeRoutes.putDocument, async ({member, today}) => ({
    params: {id: randomUUID()},
    body: {memberId: member.id, title: 'House rules', issuedAt: today},
  })),
  defineExample(documentOfficeRoutes.putDocumentFile, async scenario => ({
    ...(await prepareDocument(scenario)),
    upload: {contentType: PDF_CONTENT_TYPE, bytes: buildTextPdf('House rules')},
  })),
  defineExample(documentOfficeRoutes.deleteDocument, prepareDocument),

  defineEmptyExample(activityRoutes.listActivity, ({member, today}) =>
    uploadSteps(member, 7400, today),
  ),
  defineExample(activityRoutes.putActivity, async ({today}) => ({
    params: {date: today},
    body: {steps: 7400, calories: 310, activeMin: 42, source: 'healthKit'},
  })),
  defineEmptyExample(activityRoutes.getLeaderboard),
];

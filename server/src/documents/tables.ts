export interface DocumentTables {
  documents: {
    id: string;
    gymId: string;
    memberId: string;
    title: string;
    issuedAt: string;
    content: Buffer | null;
  };
}

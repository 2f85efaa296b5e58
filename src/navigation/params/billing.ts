export type BillingParams = {
  Balance: { accountId: string };
  Statement: { accountId: string };
  Record: { recordId: string };
  StudentReports: { studentId: string };
  ImportStudents: undefined;
};

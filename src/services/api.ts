// The API as the app uses it. Every call rejects with a Refusal or with Unreachable.
import type { z } from 'zod';
import type {
  CustomerLink,
  Invite,
  PhotoSize,
  managedCustomerFields,
  newCompany,
  newInvite,
  Account,
  Change,
  ChangeResult,
  CommitTags,
  Company,
  SyncPage,
  Tagged,
} from '@standmark/domain';

export interface Session {
  token: string;
  user: Account;
}

/** A Blob on the web; React Native's FormData reads a file by its address. */
export type UploadableFile = Blob | { uri: string; name: string; type: string };

export interface PageRequest {
  since?: string;
  maxBytes?: number;
  /** Seconds that the server may wait for news. */
  wait?: number;
  signal?: AbortSignal;
}

export interface SessionApi {
  me(): Promise<Account>;
  signOut(): Promise<unknown>;
  createCompany(input: z.input<typeof newCompany>): Promise<Company>;
  leaveCompany(companyId: string): Promise<Account>;
  createInvite(input: z.input<typeof newInvite>): Promise<Invite>;
  redeemInvite(code: string): Promise<Account>;
  replaceLinkCode(companyId: string): Promise<Company>;
  linkCustomer(linkCode: string): Promise<CustomerLink>;
  addCustomer(input: z.input<typeof managedCustomerFields>): Promise<Company>;
  /** When each of the company's users last synced, by user id. */
  lastSyncs(): Promise<Record<string, string>>;
  push(changes: Change[], seen?: CommitTags): Promise<Tagged<ChangeResult[]>>;
  pull(request: PageRequest, seen?: CommitTags): Promise<Tagged<SyncPage>>;
  uploadPhoto(id: string, file: UploadableFile, seen?: CommitTags): Promise<Tagged<unknown>>;
  downloadPhoto(id: string, size: PhotoSize): Promise<Uint8Array<ArrayBuffer>>;
}

export interface Api {
  signIn(idToken: string): Promise<Session>;
  withToken(token: string): SessionApi;
}

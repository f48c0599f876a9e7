import type { UploadFile } from '@/services/cloud/types';
import type { EndpointName, Endpoints } from '@/shared/api';
import type { Account } from '@/shared/api/account';
import type { EndpointParams, EndpointParsedBody, EndpointResponse } from '@/shared/api/endpoint';
import type { Note } from '@/shared/api/notes';
import type { Profile } from '@/shared/api/profile';
import type { Room } from '@/shared/api/rooms';

export interface FakeUser {
  account: Account;
  password: string;
  /** The code in the last mail, until it is used. */
  code: string | null;
  /** Newest first. */
  rooms: Room[];
  notesByVideoId: Map<string, Note[]>;
  profile?: Profile;
}

export interface FakeState {
  users: FakeUser[];
  usersByToken: Map<string, FakeUser>;
}

export interface FakeRequest<Name extends EndpointName> {
  state: FakeState;
  params: EndpointParams<Endpoints[Name]>;
  body: EndpointParsedBody<Endpoints[Name]>;
  token: string;
  user: Endpoints[Name]['access'] extends 'account' ? FakeUser : undefined;
  file: Endpoints[Name] extends { fileField: string } ? UploadFile & { sizeBytes: number } : undefined;
}

/** The handlers of one area. A handler refuses by throwing a RefusalError. */
export type FakeHandlers = {
  [Name in EndpointName]?: (
    request: FakeRequest<Name>,
  ) => EndpointResponse<Endpoints[Name]> | Promise<EndpointResponse<Endpoints[Name]>>;
};

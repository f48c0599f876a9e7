import type { AgeSignal, SubscriptionPlan, SubscriptionState } from '@/shared/hosting';

import type { ApiClient } from './api-client';

export interface HttpRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

export interface JsonRequest extends HttpRequest {
  method: string;
  body?: string;
}

export interface UploadFile {
  uri: string;
  mimeType: string;
}

export interface MultipartRequest extends HttpRequest {
  fields: Record<string, string>;
  fileField: string;
  file: UploadFile;
  /** Receives the share of the body that has been sent, from 0 to 1. */
  onProgress(fraction: number): void;
}

export interface HttpResponse {
  status: number;
  body: string;
}

/** Each method resolves for any status, and rejects when no response arrives or `signal` aborts. */
export interface HttpTransport {
  sendJson(request: JsonRequest): Promise<HttpResponse>;
  sendMultipart(request: MultipartRequest): Promise<HttpResponse>;
}

/** The keychain or keystore. A key holds only letters, digits, `.`, `-` and `_`. */
export interface SecureStore {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  deleteItem(key: string): Promise<void>;
}

export interface StorePlan {
  plan: SubscriptionPlan;
  /** The price in the store's currency and format. */
  formattedPrice: string;
  period: 'month' | 'year';
}

export interface StoreStatus {
  state: SubscriptionState;
  /** The store's signed proof for the server. Null when the store holds no purchase for this account. */
  purchaseToken: string | null;
}

/**
 * The app store. `userId` binds a purchase to one account. A method rejects with a UserError when the store is
 * unreachable or refuses, and with CancelledError when the user dismisses its sheet.
 */
export interface BillingService {
  getPlans(): Promise<StorePlan[]>;
  /** Subscribes, or changes the plan of a running subscription. */
  purchase(plan: SubscriptionPlan, userId: string): Promise<StoreStatus>;
  restore(userId: string): Promise<StoreStatus>;
  getStatus(userId: string): Promise<StoreStatus>;
  openManagement(): Promise<void>;
}

export interface CloudServices {
  api: ApiClient;
  secureStore: SecureStore;
  billing: BillingService;
  /** Asks the store for the user's age range, which may show a system prompt. It never rejects. */
  requestAgeSignal(): Promise<AgeSignal>;
}

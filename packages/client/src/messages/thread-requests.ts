import type { RequestOf, ResponseOf } from "@overseas/domain/contract/endpoint";
import {
  countUnread,
  listMessages,
  raiseMarks,
  sayTyping,
} from "@overseas/domain/messages/endpoints";
import type { Receipts } from "@overseas/domain/messages/receipts";
import type { ApiClient } from "../api-client.ts";
import { hasStatus, localFailure } from "../api-error.ts";

export type PageQuery = RequestOf<typeof listMessages>["query"];
export type Page = ResponseOf<typeof listMessages>;

export interface ThreadRequestsOptions {
  studentId: string;
  api: ApiClient;
  /** The server says that this thread is not the caller's. */
  onNotFound: () => void;
}

/** What one thread asks of the server. */
export class ThreadRequests {
  private readonly options: ThreadRequestsOptions;
  private generation = 0;

  constructor(options: ThreadRequestsOptions) {
    this.options = options;
  }

  page(query: PageQuery): Promise<Page> {
    return this.ask((api, params) => api.call(listMessages, { params, query }));
  }

  countUnread(): Promise<{ unread: number }> {
    return this.ask((api, params) => api.call(countUnread, { params }));
  }

  raiseReadMark(read_seq: number): Promise<Receipts> {
    return this.ask((api, params) => api.call(raiseMarks, { params, body: { read_seq } }));
  }

  sayTyping(): Promise<void> {
    return this.ask((api, params) => api.call(sayTyping, { params }));
  }

  /** Makes those under way reject, so that a reply from before a thread was dropped brings nothing back. */
  abandon(): void {
    this.generation += 1;
  }

  private async ask<Answer>(
    call: (api: ApiClient, params: { id: string }) => Promise<Answer>,
  ): Promise<Answer> {
    const { generation, options } = this;
    const answer = await call(options.api, { id: options.studentId }).catch((error: unknown) => {
      if (hasStatus(error, 404)) options.onNotFound();
      throw error;
    });
    if (generation !== this.generation) throw localFailure("cancelled");
    return answer;
  }
}

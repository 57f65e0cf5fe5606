import { Router } from 'express';

import type { CreateMessageRequest, Message, Thread, UpdateThreadRequest } from '@/api/generated';

import { buildMessage } from '../../testing/inquiryFactories';
import { findById } from '../errors';
import { getPage } from '../pagination';
import type { FakeServerState } from '../state';

function saveReply(state: FakeServerState, thread: Thread, request: CreateMessageRequest): Message {
  const savedMessage = state.messages.find(
    (message) => message.idempotencyKey === request.idempotencyKey,
  );
  if (savedMessage) {
    return savedMessage;
  }
  const message = buildMessage(thread, { ...request, from: 'vendor' });
  state.messages.unshift(message);
  return message;
}

export function createThreadsRouter(state: FakeServerState): Router {
  return Router()
    .get('/threads', (request, response) => {
      const { status, orderId } = request.query;
      const threads = state.threads
        .filter((thread) => !status || thread.status === status)
        .filter((thread) => !orderId || thread.orderId === orderId);
      response.json(getPage(threads, request.query));
    })
    .get('/threads/:id', (request, response) => {
      response.json(findById(state.threads, request.params.id));
    })
    .patch('/threads/:id', (request, response) => {
      const thread = findById(state.threads, request.params.id);
      response.json(Object.assign(thread, request.body as UpdateThreadRequest));
    })
    .post('/threads/:id/read', (request, response) => {
      const thread = findById(state.threads, request.params.id);
      response.json(Object.assign(thread, { unreadForVendor: 0 }));
    })
    .get('/threads/:id/messages', (request, response) => {
      const messages = state.messages.filter((message) => message.threadId === request.params.id);
      response.json(getPage(messages, request.query, state.pageSize));
    })
    .post('/threads/:id/messages', (request, response) => {
      const thread = findById(state.threads, request.params.id);
      response.status(201).json(saveReply(state, thread, request.body as CreateMessageRequest));
    });
}

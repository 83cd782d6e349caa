import type { FastifyRequest } from 'fastify';

import { Problem } from '../http/problem';
import type { Services } from '../services';

export interface Operator {
  name: string;
}

export function authorizeOperator(
  _services: Services,
  _request: FastifyRequest,
): Promise<Operator> {
  return Promise.reject(
    new Problem(401, 'operator_token_required', 'Send an operator token.'),
  );
}

import { readOrders } from '@/domain/orders/contracts';

import { savedReply } from '../offline/saved-resource';

export const savedOrders = savedReply('orders', readOrders);

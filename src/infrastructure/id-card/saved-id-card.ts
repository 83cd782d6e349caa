import { readIdCard } from '@/domain/account-settings/contracts';

import { savedReply } from '../offline/saved-resource';

export const savedIdCard = savedReply('id-card', readIdCard);

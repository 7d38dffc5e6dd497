import { ordersToAnswer } from '@standmark/domain';
import { useActor, useRecords } from '@hooks/useRecords';

export const useOrdersToAnswer = () => ordersToAnswer(useRecords(), useActor()).length;

import { chatScenario } from '@/services/testing/chatScenario';
import { useServer } from '@/services/testing/useServer';

const server = useServer();

chatScenario(() => server().url);

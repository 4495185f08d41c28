import { WelcomePreview } from '@/features/auth';
import { later } from '@/shell/later';

export default later('WelcomeScreen', WelcomePreview);

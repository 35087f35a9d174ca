export { AudioOptionsScreen as default } from '@/screens/audio-options';

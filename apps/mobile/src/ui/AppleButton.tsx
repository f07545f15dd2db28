export { Button as AppleButton } from './Button';

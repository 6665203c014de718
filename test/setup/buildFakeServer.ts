import { buildDevServer } from '../../dev/scripts/devServerBinary';

export default function buildFakeServer(): void {
  buildDevServer('fake');
}

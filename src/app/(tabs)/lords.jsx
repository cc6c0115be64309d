import { ChamberScreen } from '@/components/chamber/chamber-screen';

export default function LordsScreen() {
  return <ChamberScreen house="lords" />;
}

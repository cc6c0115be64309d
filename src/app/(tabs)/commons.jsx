import { ChamberScreen } from '@/components/chamber/chamber-screen';

export default function CommonsScreen() {
  return <ChamberScreen house="commons" />;
}

import type { ReactNode } from "react";
import { Fact } from "../components/Fact";
import { Column } from "../components/layout";
import { Text } from "../components/Text";
import { useServices } from "../services/api";
import { useStudio } from "../store/hooks";

interface OfferFactsProps {
  serviceId: string;
  trainerName: string;
  /** Further facts. */
  children?: ReactNode;
}

/** What is about to be booked. */
export function OfferFacts({ serviceId, trainerName, children }: OfferFactsProps): ReactNode {
  const { words, money } = useStudio();
  const service = useServices({}).data?.items.find(({ id }) => id === serviceId);
  return (
    <Column gap="tight">
      {Boolean(service?.description) && <Text ink="second">{service?.description}</Text>}
      <Fact label={words.Trainer} value={trainerName} />
      {service && <Fact label="Price without a pass" value={money(service.price)} />}
      {children}
    </Column>
  );
}

import { countryOfZone } from "@studiolo/contract/studios/regions";
import { newStudio, type NewStudio } from "@studiolo/contract/studios/routes";
import currencyOfCountry from "country-to-currency";
import { getLocales } from "expo-localization";
import moment from "moment-timezone";
import { useState, type ReactNode } from "react";
import { useRefreshAccount } from "../auth/api";
import { SubmitButton } from "../components/forms/SubmitButton";
import { useAskBeforeLeaving } from "../components/forms/useAskBeforeLeaving";
import { useEntryForm } from "../components/forms/useEntryForm";
import { Page } from "../components/Page";
import { goTo } from "../navigation/goTo";
import { useMembership } from "../store/hooks";
import { useRegisterStudio } from "./api";
import { StudioFields } from "./StudioFields";
import { useSwitchTo } from "./useSwitchTo";

function suggestedByDevice(field: NewStudio["field"] = "sport"): NewStudio {
  const timeZone = moment.tz.guess();
  const [locale] = getLocales();
  // A browser names no currency, and its language says little about where it is.
  const country = (locale.currencyCode && locale.regionCode) || countryOfZone(timeZone);
  const currency = locale.currencyCode ?? (currencyOfCountry as Record<string, string>)[country] ?? "EUR";
  return { name: "", slug: "", field, timeZone, country, currency };
}

export function RegisterStudioScreen(): ReactNode {
  const registerStudio = useRegisterStudio();
  const refreshAccount = useRefreshAccount();
  const switchTo = useSwitchTo();
  const presentField = useMembership()?.studio.field;
  const [defaults] = useState(() => suggestedByDevice(presentField));
  // Kept, so that a retry after a lost connection only finishes the switch.
  const [registeredId, setRegisteredId] = useState<string>();

  async function register(values: NewStudio): Promise<void> {
    const studioId = registeredId ?? (await registerStudio(values)).id;
    setRegisteredId(studioId);
    const seat = (await refreshAccount()).memberships.find(({ studio }) => studio.id === studioId);
    if (seat) await switchTo(seat, () => goTo("StudioReady"));
  }

  const form = useEntryForm({ schema: newStudio, defaults, onSubmit: register });
  useAskBeforeLeaving(form);

  return (
    <Page
      area="Studios"
      title="Register studio"
      lead="It is free, and comes with a website for online booking."
      narrow
      footer={<SubmitButton form={form} label="Register studio" />}
    >
      <StudioFields form={form} />
    </Page>
  );
}

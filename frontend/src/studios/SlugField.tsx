import { newStudio, type NewStudio } from "@studiolo/contract/studios/routes";
import { useEffect, type ReactNode } from "react";
import { Banner } from "../components/Banner";
import { TextField } from "../components/forms/TextField";
import type { EntryForm } from "../components/forms/useEntryForm";
import { useSettled } from "../components/useSettled";
import { useAppServices } from "../device/services";
import { useSlugCheck } from "./api";

/** Checks the address while it is typed. A new studio's follows its name until someone edits it. */
export function SlugField({ form, ownSlug }: { form: EntryForm<NewStudio>; ownSlug?: string }): ReactNode {
  const host = useAppServices().serverUrl.replace(/^https?:\/\//, "");
  const { setValue, watch, formState } = form;
  const followsName = !ownSlug && !formState.dirtyFields.slug;
  const slug = newStudio.shape.slug.safeParse(watch("slug")).data;
  const wanted = useSettled(followsName ? watch("name").trim() : slug);
  const check = useSlugCheck(wanted && wanted !== ownSlug ? { wanted } : null).data;
  const suggestion = check?.suggestion;

  useEffect(() => {
    if (followsName && suggestion) setValue("slug", suggestion, { shouldValidate: true });
  }, [followsName, suggestion, setValue]);

  return (
    <>
      <TextField form={form} name="slug" label="Website address" kind="exact" />
      {suggestion !== undefined && suggestion === slug && (
        <Banner tone="good" text={`${host}/s/${slug} is free`} />
      )}
      {check && !check.available && !followsName && (
        <Banner
          tone="caution"
          text="This address is taken."
          action={{
            label: `Use ${check.suggestion}`,
            onPress: () => setValue("slug", check.suggestion, { shouldDirty: true, shouldValidate: true }),
          }}
        />
      )}
    </>
  );
}

import { email, name } from "@studiolo/contract/values";
import { eq } from "drizzle-orm";
import type { Request, Response } from "express";
import type { ReactNode } from "react";
import { users } from "../../db/tables/accounts";
import { listFamily } from "../../families/listFamily";
import type { ClientActor } from "../../platform/actor";
import { parseOrRefuse } from "../../platform/http/readInput";
import type { Site } from "../web/enterSite";
import { blankForm, postedValues, submitForm, type FormState, type FormValues } from "../web/forms";
import type { Reply } from "../web/servePage";
import { advanceSignIn } from "../web/signIn";
import { BookPage } from "./BookPage";
import { bookingChoices, checkChildIsNamed, grantWish } from "./grantWish";
import { readWanted, readWish, type Wanted } from "./readWish";
import { isChoiceOpen } from "./WhoField";

const choicesWithName = bookingChoices.extend({ name });
const newcomerDetails = choicesWithName.extend({ email });

async function bookPage(site: Site, wanted: Wanted, form: FormState): Promise<ReactNode> {
  const [wish, family] = await Promise.all([
    readWish(site, wanted),
    site.visitor && listFamily(site, site.visitor),
  ]);
  return <BookPage wish={wish} family={family?.items ?? []} form={form} />;
}

/** An account takes the typed name only if it has none yet. */
async function named({ db }: Site, visitor: ClientActor, values: FormValues): Promise<ClientActor> {
  if (visitor.name) return visitor;
  const typed = parseOrRefuse(choicesWithName, values).name;
  await db.update(users).set({ name: typed }).where(eq(users.id, visitor.userId));
  return { ...visitor, name: typed };
}

async function mustAskWho(site: Site, visitor: ClientActor, values: FormValues): Promise<boolean> {
  return values.email !== undefined && isChoiceOpen(values, (await listFamily(site, visitor)).items);
}

export async function showBookPage(site: Site, request: Request): Promise<Reply> {
  return { page: await bookPage(site, readWanted(request), blankForm) };
}

/** Every step of booking posts here: the details, the code, and a known visitor's one tap. */
export async function book(site: Site, request: Request, response: Response): Promise<Reply> {
  const wanted = readWanted(request);
  // Nobody is sent a code for something that does not exist.
  if (!site.visitor) await readWish(site, wanted);
  const values = postedValues(request);
  const show = (form: FormState): Promise<ReactNode> => bookPage(site, wanted, form);
  const askFurther = async (): Promise<Reply> => ({ page: await show({ values, errors: {} }) });

  async function takeStep(): Promise<Reply> {
    const choices = parseOrRefuse(site.visitor ? bookingChoices : newcomerDetails, values);
    checkChildIsNamed(choices);
    const visitor = site.visitor ?? (await advanceSignIn(site, values, response));
    if (!visitor) return askFurther();
    site.visitor = await named(site, visitor, values);
    if (await mustAskWho(site, site.visitor, values)) return askFurther();
    return { redirect: await grantWish(site, site.visitor, wanted, choices) };
  }
  return submitForm(site, values, takeStep, show);
}

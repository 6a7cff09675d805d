import { plainAmount } from "@studiolo/contract/currency";
import type { Field } from "@studiolo/contract/vocabulary";
import type { ReactNode } from "react";
import { sharePictureUrl, taglineOf } from "../parts/SearchTags";
import { useSite } from "../parts/useSite";
import type { Site } from "../web/enterSite";
import { onOneLine } from "../websiteText";
import type { FrontPage } from "./homeSql";
import { authorOf } from "./Quotes";

const businessTypes: Record<Field, string> = {
  sport: "SportsActivityLocation",
  beauty: "BeautySalon",
  education: "EducationalOrganization",
};

function describeBusiness(site: Site, { services, score, quotes }: FrontPage): object {
  const { studio, text, words } = site;
  const rating = { "@type": "AggregateRating", ratingValue: score.average, reviewCount: score.count };
  return {
    "@context": "https://schema.org",
    "@type": businessTypes[studio.field],
    name: studio.name,
    description: taglineOf(site),
    url: site.runtime.settings.publicUrl + site.home,
    image: sharePictureUrl(site),
    address: text.address ? onOneLine(text.address) : undefined,
    telephone: text.phone ?? undefined,
    email: text.email ?? undefined,
    sameAs: text.link ?? undefined,
    makesOffer: services.map(({ name, price }) => ({
      "@type": "Offer",
      name,
      price: plainAmount(price, studio.currency),
      priceCurrency: studio.currency,
    })),
    aggregateRating: score.count > 0 ? rating : undefined,
    review: quotes.map((quote) => ({
      "@type": "Review",
      author: { "@type": "Person", name: authorOf(quote, words) },
      reviewRating: { "@type": "Rating", ratingValue: quote.rating },
      reviewBody: quote.text,
    })),
  };
}

/** The one place that writes raw HTML. With every `<` escaped, no typed text can end the element. */
export function StructuredData({ content }: { content: FrontPage }): ReactNode {
  const json = JSON.stringify(describeBusiness(useSite(), content)).replaceAll("<", "\\u003c");
  return <script type="application/ld+json" dangerouslySetInnerHTML={{ __html: json }} />;
}

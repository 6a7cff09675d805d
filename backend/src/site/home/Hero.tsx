import { photoPath } from "@studiolo/contract/photos/copies";
import { usualText } from "@studiolo/contract/site/usualText";
import { countText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { mosaicOf, Tile } from "../art/mosaic";
import { IconLine } from "../parts/Icon";
import { taglineOf } from "../parts/SearchTags";
import { useSite } from "../parts/useSite";
import { onOneLine } from "../websiteText";
import type { Score } from "./homeSql";
import { Stars } from "./Quotes";

const columns = 4;
const longName = /.{28}|\S{14}/;

/** Twelve drawn tiles, of which a cover photo takes the place of nine. */
function Mosaic(): ReactNode {
  const { studio, coverId } = useSite();
  const places = coverId ? [2, 6, 10] : Array.from({ length: columns * 3 }, (_, index) => index);
  return (
    <div className="mosaic" aria-hidden>
      {coverId && <img src={photoPath(coverId, "medium")} alt="" />}
      {places.map((index) => (
        <Tile
          key={index}
          choice={mosaicOf(studio)}
          index={index}
          columns={columns}
          plain={Boolean(coverId)}
        />
      ))}
    </div>
  );
}

export function Hero({ score }: { score: Score }): ReactNode {
  const site = useSite();
  const { studio, home, words, text } = site;
  return (
    <div className="hero dark">
      <div className="wrap">
        <div className="stack">
          <p className="caps">{usualText[studio.field].kind}</p>
          <h1 className={longName.test(studio.name) ? "long" : undefined}>{studio.name}</h1>
          <p className="tagline">{taglineOf(site)}</p>
          <div className="row">
            <a className="button" href={`${home}/book`}>{`Book ${words.aSession}`}</a>
            <a className="button secondary" href="#contact">
              Write to us
            </a>
          </div>
          {(score.count > 0 || text.address) && (
            <ul className="facts stack tight">
              {score.count > 0 && (
                <li>
                  <Stars rating={score.average} />
                  {`${score.average.toFixed(1)} from ${countText(score.count, "review")}`}
                </li>
              )}
              {text.address && <IconLine icon="pin">{onOneLine(text.address)}</IconLine>}
            </ul>
          )}
        </div>
        <Mosaic />
      </div>
    </div>
  );
}

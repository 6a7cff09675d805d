import { renderToStaticMarkup } from "react-dom/server";
import sharp from "sharp";
import { Tile, type MosaicChoice } from "./mosaic";

const xmlns = "http://www.w3.org/2000/svg";
const columns = 6;
const rows = 3;
const side = 200;

// There are few choices, so every picture drawn can be kept.
const drawn = new Map<string, Buffer>();

export function sharePicturePath({ field, variant }: MosaicChoice): string {
  return `/site/share/${field}/${variant}.png`;
}

export function tabIconPath({ field, variant }: MosaicChoice): string {
  return `/site/icon/${field}/${variant}.svg`;
}

export function tabIcon(choice: MosaicChoice): string {
  return renderToStaticMarkup(<Tile choice={choice} index={0} columns={1} plain xmlns={xmlns} />);
}

/** For a studio without photos. It has no lettering, so it needs no fonts on the server. */
export async function sharePicture(choice: MosaicChoice): Promise<Buffer> {
  const known = drawn.get(sharePicturePath(choice));
  if (known) return known;
  const tiles = Array.from({ length: columns * rows }, (_, index) => {
    const corner = { x: (index % columns) * side, y: Math.floor(index / columns) * side };
    return (
      <Tile
        key={index}
        choice={choice}
        index={index}
        columns={columns}
        {...corner}
        width={side}
        height={side}
      />
    );
  });
  const svg = renderToStaticMarkup(
    <svg xmlns={xmlns} width={columns * side} height={rows * side}>
      {tiles}
    </svg>,
  );
  const picture = await sharp(Buffer.from(svg)).png().toBuffer();
  drawn.set(sharePicturePath(choice), picture);
  return picture;
}

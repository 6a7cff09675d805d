import sharp from "sharp";

export const plainPicture = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: "teal" } });

export const asUpload = (content) => ({ file: new File([content], "photo.jpg", { type: "image/jpeg" }) });

export const samplePhoto = async () => asUpload(await plainPicture().jpeg().toBuffer());

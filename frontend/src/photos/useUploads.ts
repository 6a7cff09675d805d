import { useRef, useState } from "react";
import { isFailure, type Failure } from "../api/failure";
import { showToast } from "../components/overlays/overlayState";
import { useLateFailure } from "../components/useLateFailure";
import { newId } from "../device/newId";
import { useAddPhoto } from "./api";
import { compressPicture, type Picture } from "./compressPicture";

export interface Upload {
  /** Also its idempotency key, so that a retry adds the photo once. */
  id: string;
  picture: Picture;
  share: number;
  failure?: Failure;
}

export interface Uploads {
  items: Upload[];
  add(pictures: Picture[]): void;
  retry(upload: Upload): void;
  drop(upload: Upload): void;
}

const unreadable: Failure = {
  kind: "refused",
  message: "This device cannot read the picture. Choose another.",
};

/** Sends pictures one at a time, as a phone has no memory for many full-size ones at once. */
export function useUploads(): Uploads {
  const addPhoto = useAddPhoto();
  const [items, setItems] = useState<Upload[]>([]);
  const queue = useRef(Promise.resolve());
  const showIfClosed = useLateFailure();

  function update({ id }: Upload, changes: Partial<Upload>): void {
    setItems((all) => all.map((one) => (one.id === id ? { ...one, ...changes } : one)));
  }

  function drop({ id }: Upload): void {
    setItems((all) => all.filter((one) => one.id !== id));
  }

  async function send(upload: Upload): Promise<void> {
    try {
      const file = await compressPicture(upload.picture);
      await addPhoto(
        { file },
        { idempotencyKey: upload.id, onProgress: (share) => update(upload, { share }) },
      );
      drop(upload);
      showToast("The photo is on your website");
    } catch (error) {
      const failure = isFailure(error) ? error : unreadable;
      update(upload, { failure });
      showIfClosed(failure);
    }
  }

  function enqueue(upload: Upload): void {
    update(upload, { share: 0, failure: undefined });
    queue.current = queue.current.then(() => send(upload));
  }

  function add(pictures: Picture[]): void {
    const added = pictures.map((picture) => ({ id: newId(), picture, share: 0 }));
    setItems((all) => [...all, ...added]);
    added.forEach(enqueue);
  }

  return { items, add, retry: enqueue, drop };
}

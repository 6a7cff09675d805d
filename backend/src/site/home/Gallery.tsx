import { photoPath } from "@studiolo/contract/photos/copies";
import type { ReactNode } from "react";

export function Gallery({ photoIds }: { photoIds: string[] }): ReactNode {
  return (
    <ul className="gallery">
      {photoIds.map((id, index) => (
        <li key={id}>
          <a href={photoPath(id, "large")}>
            <img
              src={photoPath(id, index === 0 ? "medium" : "small")}
              alt={`Studio photo ${index + 1}`}
              loading="lazy"
            />
          </a>
        </li>
      ))}
    </ul>
  );
}

import { createServiceContext } from "@/services/serviceContext";
import { getEntityCounts } from "@/services/settingsService";
import { useState } from "react";
import { usePreviewStore } from "../previewStore";

const DATASET_LABELS = { household: "Load sample household", generated: "Load 5,000 items" };

// Replaces the preview's data with a dataset, after asking if there is data already.
export function DataControls({ device }) {
  const [pendingLoad, setPendingLoad] = useState(null);
  // Until the app has started, it may still be migrating the database.
  const isAppStarted = usePreviewStore((state) => state.isAppStarted);
  if (!isAppStarted) return null;

  // The app is unmounted meanwhile, because its queue does not serialize this second context.
  async function replaceData({ context, datasetName }) {
    setPendingLoad(null);
    usePreviewStore.setState({ isLoadingData: true, isPanelOpen: false });
    try {
      await require("../sample/loadDataset").loadDataset(context, datasetName);
    } finally {
      usePreviewStore.setState({ isLoadingData: false });
    }
  }

  async function requestDataset(datasetName) {
    const context = await createServiceContext(device);
    const { items, categories } = await getEntityCounts(context);
    if (items + categories > 0) setPendingLoad({ context, datasetName });
    else await replaceData({ context, datasetName });
  }

  return (
    <>
      <h2>Data</h2>
      {pendingLoad ? (
        <div role="alert" className="buttons">
          <p>This overwrites the data in the preview.</p>
          <button onClick={() => replaceData(pendingLoad)}>Overwrite</button>
          <button onClick={() => setPendingLoad(null)}>Keep my data</button>
        </div>
      ) : (
        <div className="buttons">
          {Object.entries(DATASET_LABELS).map(([datasetName, label]) => (
            <button key={datasetName} onClick={() => requestDataset(datasetName)}>
              {label}
            </button>
          ))}
        </div>
      )}
    </>
  );
}

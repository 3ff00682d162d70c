"use dom"

import "leaflet/dist/leaflet.css"
import "./map-page.css"
import type { DOMProps } from "expo/dom"
import type { Map as LeafletMap } from "leaflet"
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from "react"

import type { MapPageProps, MapPin } from "../map-types"
import { addTileLayer, addUserPosition, createLeafletMap, moveCamera } from "./leaflet-map"
import { addPinLayer } from "./pin-layer"

/**
 * The map's web page: a web view on a phone, and inline on the web. It gets its pins and street tiles
 * from the app, so it holds no token. In a web view every object and function prop is new on each
 * render, so effects depend on revisions and read the rest through effect events.
 */
export default function MapPage(props: MapPageProps & { dom?: DOMProps }): ReactElement {
  const { palette, camera, zoomStep, pinRevision, selectedPropertyId, streetTiles, userPosition } =
    props
  const containerRef = useRef<HTMLDivElement>(null)
  const appliedZoomStepRef = useRef(zoomStep)
  const [map, setMap] = useState<LeafletMap>()
  const [pins, setPins] = useState<MapPin[]>([])
  const getProps = useEffectEvent(() => props)

  useEffect(() => {
    const container = containerRef.current
    if (!container) return
    let createdMap: LeafletMap | undefined
    // The map waits for a size: a screen under another one, and a new web view, have none.
    const observer = new ResizeObserver(() => {
      if (container.clientHeight === 0) return
      if (createdMap) return void createdMap.invalidateSize()
      const newMap = createLeafletMap(container, getProps().isPlacingPin)
      newMap.on("moveend", () => {
        const { lat, lng } = newMap.getCenter().wrap()
        void getProps().onMove({ lat, lng, zoom: newMap.getZoom() })
      })
      moveCamera(newMap, getProps().camera)
      createdMap = newMap
      setMap(newMap)
    })
    observer.observe(container)
    return () => {
      observer.disconnect()
      createdMap?.remove()
    }
  }, [])

  useEffect(() => {
    if (map) moveCamera(map, getProps().camera)
  }, [map, camera.revision])

  useEffect(() => {
    if (zoomStep !== appliedZoomStepRef.current)
      map?.zoomIn(zoomStep - appliedZoomStepRef.current, { animate: false })
    appliedZoomStepRef.current = zoomStep
  }, [map, zoomStep])

  useEffect(() => {
    if (!map) return
    return addTileLayer(
      map,
      getProps().palette,
      (z, x, y) => getProps().loadStreetTile(z, x, y),
      streetTiles.maxZoom,
    )
  }, [map, palette.background, streetTiles.revision, streetTiles.maxZoom])

  useEffect(() => {
    let isCurrent = true
    void getProps()
      .loadPins()
      .then((loadedPins) => isCurrent && setPins(loadedPins))
    return () => {
      isCurrent = false
    }
  }, [pinRevision])

  useEffect(() => {
    if (!map) return
    const onSelect = getProps().isPlacingPin
      ? undefined
      : (ids: string[]) => void getProps().onSelect(ids)
    return addPinLayer(map, { pins, palette: getProps().palette, selectedPropertyId, onSelect })
  }, [map, pins, palette.background, selectedPropertyId])

  useEffect(() => {
    const position = getProps().userPosition
    if (map && position) return addUserPosition(map, position)
  }, [map, userPosition?.lat, userPosition?.lng])

  const colorVariables = Object.fromEntries(
    Object.entries(palette).map(([name, color]) => [`--${name}`, color]),
  )
  return (
    <div className="map-page" style={colorVariables}>
      <div ref={containerRef} role="region" aria-label="Map" />
    </div>
  )
}

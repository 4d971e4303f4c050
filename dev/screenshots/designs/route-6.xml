<?xml version="1.0" encoding="UTF-8"?>
<LandXML xmlns="http://www.landxml.org/schema/LandXML-1.2" version="1.2">
  <Units>
    <Imperial linearUnit="USSurveyFoot" areaUnit="squareFoot" volumeUnit="cubicYard"/>
  </Units>
  <Alignments>
    <Alignment name="Route 6 mainline" length="2200" staStart="1000">
      <CoordGeom>
        <Line length="500">
          <Start>77000 2565000</Start>
          <End>77500 2565000</End>
        </Line>
        <Spiral spiType="clothoid" length="200" rot="cw" radiusStart="INF" radiusEnd="1000">
          <Start>77500 2565000</Start>
          <PI>77633.4032 2565000</PI>
          <End>77699.8001 2565006.6619</End>
        </Spiral>
        <Curve rot="cw" radius="1000" length="600">
          <Start>77699.8001 2565006.6619</Start>
          <Center>77599.9667 2566001.6661</Center>
          <End>78244.1844 2565236.8239</End>
        </Curve>
        <Line length="900">
          <Start>78244.1844 2565236.8239</Start>
          <End>78932.5423 2565816.6198</End>
        </Line>
      </CoordGeom>
      <StaEquation staInternal="1775" staBack="1775" staAhead="2000"/>
    </Alignment>
    <Alignment name="Plant entrance" length="400" staStart="0">
      <CoordGeom>
        <Line length="400">
          <Start>77250 2565000</Start>
          <End>77250 2565400</End>
        </Line>
      </CoordGeom>
    </Alignment>
  </Alignments>
</LandXML>

-- OSRM's car profile, adjusted for a pickup truck in city traffic.
local car = require('car')

-- Average speeds in km/h between traffic signals. Signals and turns are timed separately.
local CITY_SPEEDS = {
  motorway = 58, motorway_link = 36, trunk = 46, trunk_link = 32, primary = 40, primary_link = 28,
  secondary = 36, secondary_link = 25, tertiary = 32, tertiary_link = 22, unclassified = 26, residential = 26,
  living_street = 10, service = 12,
}
local TRAFFIC_SIGNAL_DELAY_S = 8

local FREEWAYS = Set { 'motorway', 'motorway_link', 'trunk_link' }
local BACK_ROADS = Set { 'alley', 'driveway', 'drive-through', 'parking_aisle' }

local function setup()
  local profile = car.setup()
  profile.speeds.highway = CITY_SPEEDS
  profile.properties.traffic_signal_penalty = TRAFFIC_SIGNAL_DELAY_S
  profile.route_speeds = {}
  profile.excludable = Sequence {}
  return profile
end

-- The car profile drives through gates. Here a gate is closed unless its access tag opens it.
local function process_node(profile, node, result, relations)
  local access = find_access_tag(node, profile.access_tags_hierarchy)
  local is_gate = profile.barrier_penalties[node:get_value_by_key('barrier') or '']
  if is_gate and not profile.access_tag_whitelist[access or ''] then
    obstacle_map:add(node, Obstacle.new(obstacle_type.barrier))
  else
    car.process_node(profile, node, result, relations)
  end
end

local function is_tagged(way, key)
  local value = way:get_value_by_key(key)
  return value ~= nil and value ~= 'no'
end

local function can_stop_on(way, result)
  return not (
    FREEWAYS[way:get_value_by_key('highway') or '']
    or BACK_ROADS[way:get_value_by_key('service') or '']
    or is_tagged(way, 'motorroad')
    or is_tagged(way, 'tunnel')
    or is_tagged(way, 'bridge')
    or (result.forward_restricted and way:get_value_by_key('access') ~= 'destination')
  )
end

local function process_way(profile, way, result, relations)
  car.process_way(profile, way, result, relations)
  result.is_startpoint = result.is_startpoint and can_stop_on(way, result)

  -- The car profile drives at the posted limit, which would favor the few streets that have one in the data.
  local city_speed = CITY_SPEEDS[way:get_value_by_key('highway') or '']
  for _, direction in ipairs({ 'forward', 'backward' }) do
    local speed = result[direction .. '_speed']
    if city_speed and speed > city_speed then
      result[direction .. '_speed'] = city_speed
      result[direction .. '_rate'] = result[direction .. '_rate'] * city_speed / speed
    end
  end
end

return { setup = setup, process_node = process_node, process_way = process_way, process_turn = car.process_turn }
